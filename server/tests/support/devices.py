"""An API client that is signed in as one device."""

import json
from collections.abc import Iterator, Sequence

import httpx2

from tests.support.factories import JsonObject, generate_id


class DeviceClient:
    def __init__(self, client: httpx2.Client, credential: str | None = None) -> None:
        self.client = client
        self.credential = credential or generate_id()
        response = client.post("/auth/device", json={"deviceId": self.credential})
        device_token = response.raise_for_status().json()
        self.access_token = device_token["accessToken"]
        self.sync_epoch = device_token["syncEpoch"]
        self.headers = {
            "Authorization": f"Bearer {self.access_token}",
            "Content-Type": "application/json",
        }

    def send(self, method: str, path: str, body: object = None) -> httpx2.Response:
        # Unlike the `json` argument, `json.dumps` can write NaN and lone surrogates.
        content = None if body is None else json.dumps(body)
        return self.client.request(method, path, content=content, headers=self.headers)

    def put_record(self, resource: str, record: JsonObject) -> httpx2.Response:
        return self.send("PUT", f"/{resource}/{record['id']}", record)

    def push_batch(
        self,
        plants: Sequence[JsonObject] = (),
        checks: Sequence[JsonObject] = (),
        care_notes: Sequence[JsonObject] = (),
    ) -> httpx2.Response:
        body = {"plants": plants, "checks": checks, "careNotes": care_notes}
        return self.send("POST", "/sync/batch", body)

    def get_changes(self, cursor: int = 0, limit: int = 500) -> JsonObject:
        response = self.send("GET", f"/sync/changes?cursor={cursor}&limit={limit}")
        page: JsonObject = response.raise_for_status().json()
        return page

    def iterate_pages(self, cursor: int = 0, limit: int = 500) -> Iterator[JsonObject]:
        has_more = True
        while has_more:
            page = self.get_changes(cursor, limit)
            cursor, has_more = page["cursor"], page["hasMore"]
            yield page

    def list_checks(self) -> list[JsonObject]:
        return [check for page in self.iterate_pages() for check in page["checks"]]

    def share_signal(self, signal: JsonObject) -> httpx2.Response:
        return self.send("POST", "/signals", signal)

    def get_regions(self, *prefixes: str) -> httpx2.Response:
        query = httpx2.QueryParams({"prefix": prefixes})
        return self.send("GET", f"/signals/regions?{query}")
