from textwrap import indent

from stillmere_api.mailer import Mail


class ConsoleMailer:
    async def send_mail(self, mail: Mail) -> None:
        print(
            f"\nMail to {mail.recipient}: {mail.subject}\n{indent(mail.body, '    ')}", flush=True
        )
