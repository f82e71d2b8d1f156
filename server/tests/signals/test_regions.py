import pytest

from tests.support.factories import build_signal

CELLS = ["u4nzz", "u4p00", "u4pr0", "u4pru", "u4prz", "u4pzz", "u4q00"]


def list_cells(device, *prefixes):
    return [region["geohash5"] for region in device.get_regions(*prefixes).json()]


def test_counts_are_summed_by_status_over_the_days(client, device, set_time):
    set_time(client, "2126-05-30T12:00:00Z")
    for day, status in [(1, 0), (1, 0), (2, 0), (2, 1), (30, 3), (30, 3)]:
        device.share_signal(build_signal(day=f"2126-05-{day:02}", status=status))

    [region] = device.get_regions("u4pr").json()

    assert [region[name] for name in ("healthy", "watch", "treat", "critical")] == [3, 1, 0, 2]


@pytest.mark.parametrize(
    ("day", "expected_counts"),
    [
        (30, [1, 0, 0, 0]),
        (24, [1, 0, 0, 0]),
        (23, [0, 1, 0, 0]),
        (17, [0, 1, 0, 0]),
        (16, [0, 0, 1, 0]),
        (10, [0, 0, 1, 0]),
        (9, [0, 0, 0, 1]),
        (3, [0, 0, 0, 1]),
        (2, [0, 0, 0, 0]),
    ],
)
def test_signal_is_counted_in_the_week_of_its_day(client, device, set_time, day, expected_counts):
    set_time(client, "2126-05-30T12:00:00Z")
    device.share_signal(build_signal(day=f"2126-05-{day:02}", status=2))

    [region] = device.get_regions("u4pr").json()

    assert [week["treat"] for week in region["weeks"]] == expected_counts


@pytest.mark.parametrize(
    ("prefixes", "expected_cells"),
    [
        (["u4pru"], ["u4pru"]),
        (["u4pr"], ["u4pr0", "u4pru", "u4prz"]),
        (["u4p"], ["u4p00", "u4pr0", "u4pru", "u4prz", "u4pzz"]),
        (["u4q", "u4n"], ["u4nzz", "u4q00"]),
        (["u4pr", "u4pru", "u4pr"], ["u4pr0", "u4pru", "u4prz"]),
        (["gcpv"] * 9, []),
    ],
)
def test_each_cell_under_a_prefix_is_listed_once(device, prefixes, expected_cells):
    for cell in CELLS:
        device.share_signal(build_signal(geohash5=cell))

    assert list_cells(device, *prefixes) == expected_cells


def test_overlapping_prefixes_do_not_multiply_the_counts(device):
    device.share_signal(build_signal(status=2))

    assert device.get_regions("u4p", "u4pr", "u4pru").json()[0]["treat"] == 1


@pytest.mark.parametrize(
    ("now", "expected_cells"),
    [
        ("2126-04-30T23:59:59Z", []),
        ("2126-05-01T00:00:00Z", ["u4pru"]),
        ("2126-05-30T23:59:59Z", ["u4pru"]),
        ("2126-05-31T00:00:00Z", []),
    ],
)
def test_signal_shows_for_30_days_from_its_day(client, device, set_time, now, expected_cells):
    set_time(client, "2126-04-30T12:00:00Z")
    device.share_signal(build_signal(day="2126-05-01"))

    set_time(client, now)

    assert list_cells(device, "u4pr") == expected_cells


@pytest.mark.parametrize(
    "prefixes", [[], [""], ["u4"], ["u4pruy"], ["U4PR"], ["u4pa"], ["u4%"], ["u4pr"] * 10], ids=str
)
def test_invalid_prefixes_are_rejected(device, prefixes):
    assert device.get_regions(*prefixes).status_code == 422
