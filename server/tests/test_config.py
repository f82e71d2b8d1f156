import pytest

from tests.support.processes import JWT_SECRET, SERVER_PORTS, find_free_port, run_module
from trefoil.config import Settings, load_settings


@pytest.fixture(autouse=True)
def clean_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("JWT_SECRET", JWT_SECRET)


def test_default_limits_are_the_documented_ones():
    assert load_settings(Settings).model_dump(exclude={"database_url", "jwt_secret"}) == {
        "cors_origins": [],
        "database_pool_size": 10,
        "statement_timeout_seconds": 10,
        "write_queue_timeout_seconds": 10,
        "body_timeout_seconds": 20,
        "token_lifetime_days": 30,
        "max_body_bytes": 4_194_304,
        "max_records_per_journal": 200_000,
        "max_signals_per_day": 300,
        "max_new_devices_per_hour": 120,
        "live_auth_timeout_seconds": 5,
        "live_update_interval_seconds": 2,
        "live_notifications_per_second": 120,
        "live_heartbeat_seconds": 20,
        "max_sockets_per_device": 10,
    }


def test_cors_origins_are_a_comma_separated_list(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, https://example.com/")

    assert load_settings(Settings).cors_origins == ["http://localhost:8081", "https://example.com"]


def test_jwt_secret_has_no_default(monkeypatch, capsys):
    monkeypatch.delenv("JWT_SECRET")

    with pytest.raises(SystemExit):
        load_settings(Settings)

    assert capsys.readouterr().err == "Invalid setting JWT_SECRET: Field required\n"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "s" * 31),
        ("JWT_SECRET", " " * 32),
        ("DATABASE_URL", "mysql://trefoil:password@localhost/trefoil"),
        ("DATABASE_URL", "postgresql://trefoil:pass?word@localhost/trefoil"),
        ("MAX_SIGNALS_PER_DAY", "-17"),
    ],
)
def test_invalid_setting_is_reported_by_name_without_its_value(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit):
        load_settings(Settings)

    message = capsys.readouterr().err
    assert name in message
    assert value not in message


@pytest.mark.parametrize("option", ["keepalives", "connect_timeout", "channel_binding", "sslmdoe"])
def test_unsupported_url_option_stops_the_server_by_name(monkeypatch, capsys, option):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://localhost/trefoil?sslmode=require&{option}=1")

    with pytest.raises(SystemExit):
        load_settings(Settings)

    assert f"the option {option} is not supported" in capsys.readouterr().err


def test_uvicorn_stops_instead_of_restarting_workers_with_a_short_secret():
    port = find_free_port(SERVER_PORTS)

    result = run_module(
        "uvicorn", "trefoil.main:app", f"--port={port}", "--workers=2", JWT_SECRET="s"
    )

    assert "Invalid setting JWT_SECRET" in result.stderr
