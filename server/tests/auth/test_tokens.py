import jwt
import pytest

from tests.support.devices import DeviceClient
from tests.support.factories import generate_id
from trefoil.application import create_api

PUBLIC_OPERATIONS = {("get", "/health"), ("post", "/auth/device"), ("post", "/auth/restore")}
PROTECTED_OPERATIONS = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if (method, path) not in PUBLIC_OPERATIONS
]


def get_status(client, token):
    return client.get("/sync/changes", headers={"Authorization": f"Bearer {token}"}).status_code


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_route_requires_a_token(client, method, path):
    response = client.request(method, path.format(id=generate_id()), json={})

    assert response.status_code == 401
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize("token", ["", "basil", "a.b.c"])
def test_malformed_token_is_rejected(client, token):
    assert get_status(client, token) == 401


def test_expired_token_is_rejected(client, set_time):
    set_time(client, "2020-01-01T00:00:00Z")

    assert get_status(client, DeviceClient(client).access_token) == 401


def test_token_signed_with_another_secret_is_rejected(client, device):
    token = jwt.encode(read_claims(device.access_token), "another-secret-" * 3)

    assert get_status(client, token) == 401


def test_unsigned_token_is_rejected(client, device):
    token = jwt.encode(read_claims(device.access_token), None, algorithm="none")

    assert get_status(client, token) == 401


def test_token_of_a_deleted_device_is_rejected(client, device):
    device.send("DELETE", "/auth/device")

    assert get_status(client, device.access_token) == 401


def test_token_carries_the_epoch_and_not_the_device_id(device):
    claims = read_claims(device.access_token)

    assert claims["epoch"] == device.sync_epoch
    assert device.credential not in claims.values()
