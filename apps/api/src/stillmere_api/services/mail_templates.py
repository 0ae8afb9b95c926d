from dataclasses import dataclass


@dataclass(frozen=True)
class MailTemplate:
    """`body` may contain `{code}`. `subject` never does, because mail servers log it."""

    subject: str
    body: str


SIGN_UP_CODE = MailTemplate(
    "Your Stillmere code",
    """\
Your Stillmere code is {code}

Enter it in the app to finish creating your account.
It works once, for the next 10 minutes.

If you didn't ask for it, you can ignore this email.
""",
)

ALREADY_REGISTERED = MailTemplate(
    "You already have a Stillmere account",
    """\
Someone, probably you, tried to sign up to Stillmere with this address.
You already have an account, so there is no code to enter.

Open the app and sign in. If you've forgotten your password, you can
reset it from the sign-in screen.

If this wasn't you, you can ignore this email. Nothing has changed.
""",
)

PASSWORD_RESET_CODE = MailTemplate(
    "Reset your Stillmere password",
    """\
Your Stillmere code is {code}

Enter it in the app to choose a new password.
It works once, for the next 10 minutes.

If you didn't ask for it, you can ignore this email.
Your password has not changed.
""",
)

NOT_REGISTERED = MailTemplate(
    "No Stillmere account uses this address",
    """\
Someone, probably you, asked to reset a Stillmere password, but no
account uses this address.

You may have signed up with another one. You can try that in the app,
or create a new account.

If this wasn't you, you can ignore this email.
""",
)
