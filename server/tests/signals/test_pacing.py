import asyncio
from types import SimpleNamespace

import pytest

from trefoil.signals.live import send_changes
from trefoil.signals.notifications import RegionNotifier
from trefoil.signals.pacing import NotificationPacer

CITY = frozenset({"gcpv"})
VILLAGE = frozenset({"u4pr"})


@pytest.fixture
def sleep_durations(monkeypatch):
    """Replace each sleep by one iteration of the event loop, and record its duration."""
    durations = []
    real_sleep = asyncio.sleep

    async def record_sleep(duration):
        durations.append(duration)
        await real_sleep(0)

    monkeypatch.setattr(asyncio, "sleep", record_sleep)
    return durations


async def run_ready_tasks():
    for _iteration in range(20):
        await asyncio.sleep(0)


def run_subscribers(pacer, areas, on_slot):
    async def acquire_slot(index, area):
        await pacer.acquire_slot(area)
        on_slot(index)

    async def acquire_all_slots():
        await asyncio.gather(*(acquire_slot(index, area) for index, area in enumerate(areas)))

    asyncio.run(acquire_all_slots())


def test_slots_are_one_interval_apart_across_areas(sleep_durations):
    slot_times = []

    run_subscribers(
        NotificationPacer(4),
        [CITY, CITY, VILLAGE],
        on_slot=lambda _index: slot_times.append(sum(sleep_durations)),
    )

    assert slot_times == [0.25, 0.5, 0.75]


@pytest.mark.usefixtures("sleep_durations")
def test_subscribers_of_one_area_are_served_in_order():
    indexes = []

    run_subscribers(NotificationPacer(4), [CITY] * 4, on_slot=indexes.append)

    assert indexes == [0, 1, 2, 3]


@pytest.mark.usefixtures("sleep_durations")
def test_crowded_area_delays_another_area_by_one_slot():
    indexes = []

    run_subscribers(NotificationPacer(4), [CITY] * 400 + [VILLAGE], on_slot=indexes.append)

    assert indexes[:3] == [0, 400, 1]


@pytest.mark.usefixtures("sleep_durations")
def test_lock_of_an_area_without_waiters_is_discarded():
    pacer = NotificationPacer(4)

    run_subscribers(pacer, [CITY, VILLAGE], on_slot=lambda _index: None)

    assert len(pacer.locks_by_area) == 0


@pytest.mark.usefixtures("sleep_durations")
def test_no_slot_is_given_until_fewer_than_four_fetches_are_active():
    async def list_slot_states():
        pacer = NotificationPacer(4)
        pacer.update_fetch_count(+5)
        slot = asyncio.create_task(pacer.acquire_slot(CITY))
        states = []
        for _ in range(2):
            pacer.update_fetch_count(-1)
            await run_ready_tasks()
            states.append(slot.done())
        return states

    assert asyncio.run(list_slot_states()) == [False, True]


def test_changes_during_the_interval_are_merged_into_one_message_after_it(sleep_durations):
    notifier = RegionNotifier("postgresql://unused")
    message_times = []

    async def send_json(_message):
        message_times.append(sum(sleep_durations))
        # One change follows `subscribed`, and three follow the first `regionsChanged`.
        for _ in range({1: 1, 2: 3}.get(len(message_times), 0)):
            notifier.notify_subscribers(["gcpv"])

    async def run_socket():
        state = SimpleNamespace(notifier=notifier, pacer=NotificationPacer(4))
        websocket = SimpleNamespace(state=state, send_json=send_json)
        task = asyncio.create_task(send_changes(websocket, CITY, interval=2))
        await run_ready_tasks()
        task.cancel()

    asyncio.run(run_socket())

    assert message_times == [0.25, 0.5, 2.75]


def test_fetch_is_active_during_its_query(client, device, monkeypatch):
    counts = []

    async def record_count(*_arguments):
        counts.append(client.app_state["pacer"].active_fetch_count)
        return {}

    monkeypatch.setattr("trefoil.signals.region_cache.count_signals_by_cell", record_count)

    device.get_regions("u4pr")

    assert counts == [1]


@pytest.mark.parametrize("prefix", ["u4pr", "invalid"])
def test_finished_fetch_is_no_longer_active(client, device, prefix):
    device.get_regions(prefix)

    assert client.app_state["pacer"].active_fetch_count == 0
