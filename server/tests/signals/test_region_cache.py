import pytest

from tests.support.devices import DeviceClient
from tests.support.factories import build_signal
from trefoil.signals import region_cache


@pytest.fixture
def two_cells(device):
    """Two cells under "u4pr" whose regions the worker of `device` has computed."""
    for cell in ("u4pr0", "u4pru"):
        device.share_signal(build_signal(geohash5=cell, status=2))
    return device.get_regions("u4pr").json()


@pytest.fixture
def computed_cells(two_cells, monkeypatch):
    """The cells that are computed after those of `two_cells`."""
    recorded_cells = []
    list_region_counts = region_cache.list_region_counts

    async def record_cells(session, cells, today):
        recorded_cells.extend(cells)
        return await list_region_counts(session, cells, today)

    monkeypatch.setattr(region_cache, "list_region_counts", record_cells)
    return recorded_cells


def test_repeated_request_gets_the_same_regions(device, two_cells):
    assert device.get_regions("u4pr").json() == two_cells


def test_overlapping_area_computes_no_cell_again(device, computed_cells):
    device.get_regions("u4pr", "u4pq")

    assert computed_cells == []


def test_signal_has_only_its_cell_computed_once(device, computed_cells):
    device.share_signal(build_signal(geohash5="u4pr0"))

    for _ in range(3):
        device.get_regions("u4pr")

    assert computed_cells == ["u4pr0"]


@pytest.mark.usefixtures("two_cells")
def test_signal_stored_by_another_worker_is_in_the_next_response(device, create_client):
    DeviceClient(create_client()).share_signal(build_signal(geohash5="u4pr0", status=2))

    regions = device.get_regions("u4pr").json()

    assert [(region["geohash5"], region["treat"]) for region in regions] == [
        ("u4pr0", 2),
        ("u4pru", 1),
    ]


def test_cached_signal_moves_to_the_next_week_at_midnight(client, device, set_time):
    set_time(client, "2126-05-07T23:59:59Z")
    device.share_signal(build_signal(day="2126-05-01", status=2))
    device.get_regions("u4pr")

    set_time(client, "2126-05-08T00:00:00Z")

    [region] = device.get_regions("u4pr").json()
    assert [week["treat"] for week in region["weeks"]] == [0, 1, 0, 0]


@pytest.mark.usefixtures("two_cells")
def test_cache_stays_within_its_size_limit(client, device, monkeypatch):
    monkeypatch.setattr(region_cache, "MAX_CACHED_REGION_COUNT", 2)
    device.share_signal(build_signal(geohash5="u4prz"))

    device.get_regions("u4pr")

    assert len(client.app_state["region_cache"].regions_by_cell_and_day) <= 2
