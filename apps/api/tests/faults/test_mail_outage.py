import pytest

from stillmere_api.mailer import SmtpMailer
from tests.support.api import CREDENTIALS, EMAIL, get_error

pytestmark = pytest.mark.parametrize("path", ["/auth/signup", "/auth/password-reset"])


@pytest.fixture
def settings_overrides(unused_tcp_port):
    return {"smtp_port": unused_tcp_port, "smtp_security": "none"}


@pytest.fixture
def mailer(settings):
    return SmtpMailer(settings)


async def test_request_during_an_outage_gets_503(client, path):
    response = await client.post(path, json=CREDENTIALS)

    assert get_error(response) == (503, "mail_unavailable")


async def test_failed_delivery_does_not_retain_the_address(client, path, caplog, dump_database):
    await client.post(path, json=CREDENTIALS)

    assert EMAIL not in caplog.text + dump_database()


async def test_failed_deliveries_do_not_count_towards_the_code_limits(request, client, path):
    for _ in range(10):
        await client.post(path, json=CREDENTIALS)
    inbox = request.getfixturevalue("inbox")

    await client.post(path, json=CREDENTIALS)

    assert [message["X-RcptTo"] for message in inbox] == [EMAIL]
