from urllib.parse import urlsplit

from tests.support.factories import build_check

ORIGIN = "http://localhost:8081"
PREFLIGHT_HEADERS = {
    "Origin": ORIGIN,
    "Access-Control-Request-Method": "PUT",
    "Access-Control-Request-Headers": "authorization,content-type",
}


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_journal_page_is_not_cacheable(device):
    assert device.send("GET", "/sync/changes").headers["Cache-Control"] == "no-store"


def test_cors_is_closed_by_default(client):
    response = client.options("/sync/batch", headers=PREFLIGHT_HEADERS)

    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_origin_passes_the_preflight(create_client):
    response = create_client(cors_origins=ORIGIN).options("/sync/batch", headers=PREFLIGHT_HEADERS)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, ORIGIN)


def test_configured_origin_can_read_retry_after(create_client):
    response = create_client(cors_origins=ORIGIN).get("/health", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_journal_page_is_compressed(device, plant):
    device.push_batch(checks=[build_check(plant) for _ in range(5)])

    assert device.send("GET", "/sync/changes").headers["Content-Encoding"] == "gzip"


def test_supported_url_options_connect(database_url, create_client):
    options = "application_name=trefoil&options=-c%20work_mem%3D8MB&target_session_attrs=primary"
    url = urlsplit(database_url)._replace(query=options).geturl()

    assert create_client(url=url).get("/health").status_code == 200
