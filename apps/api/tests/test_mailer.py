import pytest
from pydantic import SecretStr

from stillmere_api.errors import ApiError
from stillmere_api.mailer import Mail, SmtpMailer
from tests.support.api import EMAIL

MAIL = Mail(EMAIL, "Your Stillmere code", "Your code is 123456\n")


@pytest.fixture
def settings_overrides(unused_tcp_port):
    return {"smtp_port": unused_tcp_port, "smtp_security": "none"}


async def test_mail_reaches_the_smtp_server(settings, inbox):
    await SmtpMailer(settings).send_mail(MAIL)

    [message] = inbox
    assert (message["X-MailFrom"], message["X-RcptTo"]) == ("hello@example.com", EMAIL)
    assert (message["Subject"], message.get_payload()) == (MAIL.subject, MAIL.body)


async def test_correct_login_is_accepted(settings, inbox):
    login = {"smtp_username": "user", "smtp_password": SecretStr("secret")}

    await SmtpMailer(settings.model_copy(update=login)).send_mail(MAIL)

    assert len(inbox) == 1


@pytest.mark.parametrize(
    "changes",
    [
        {"smtp_security": "starttls"},
        {"smtp_security": "tls"},
        {"smtp_username": "user", "smtp_password": SecretStr("wrong")},
    ],
)
async def test_nothing_is_sent_if_encryption_or_login_fails(settings, inbox, changes):
    with pytest.raises(ApiError, match="mail_unavailable"):
        await SmtpMailer(settings.model_copy(update=changes)).send_mail(MAIL)

    assert len(inbox) == 0


async def test_unreachable_server_is_logged_by_setting_name(settings, caplog):
    with pytest.raises(ApiError, match="mail_unavailable"):
        await SmtpMailer(settings).send_mail(MAIL)

    assert caplog.messages == ["Delivery through SMTP_HOST failed: SMTPConnectError"]
