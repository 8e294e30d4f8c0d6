"""The emails about an account, in the user's language.

They are plain text and hold nothing that a user typed.
"""

from dataclasses import dataclass
from functools import partial

from fastapi import BackgroundTasks

from tossup.core.mail import Email
from tossup.core.runtime import Runtime, run_side_effect
from tossup.models.users import Locale


@dataclass(frozen=True)
class _Template:
    subject: str
    text: str

    def render(self, recipient: str, **values: object) -> Email:
        return Email(recipient=recipient, subject=self.subject, text=self.text.format(**values))


_RESET_CODE_TEMPLATES = {
    Locale.EN: _Template(
        subject="Your Tossup code",
        text=(
            "Your code is {code}\n\n"
            "Enter it in Tossup to choose a new password. It works once, for {minutes} minutes. "
            "Don’t share it with anyone.\n\n"
            "If you didn’t ask for a code, ignore this email. Your password stays the same.\n"
        ),
    ),
    Locale.ES: _Template(
        subject="Tu código de Tossup",
        text=(
            "Tu código es {code}\n\n"
            "Escríbelo en Tossup para elegir una contraseña nueva. Sirve una sola vez, durante "
            "{minutes} minutos. No lo compartas con nadie.\n\n"
            "Si no pediste un código, ignora este correo. Tu contraseña sigue igual.\n"
        ),
    ),
}

_PASSWORD_CHANGED_TEMPLATES = {
    Locale.EN: _Template(
        subject="Your Tossup password was changed",
        text=(
            "Your Tossup password was just changed, and your other devices were signed out.\n\n"
            "If this wasn’t you, choose “Forgot password?” on the sign-in screen now, "
            "and write to {support_email}.\n"
        ),
    ),
    Locale.ES: _Template(
        subject="Tu contraseña de Tossup ha cambiado",
        text=(
            "Tu contraseña de Tossup acaba de cambiar y se cerró la sesión en tus otros "
            "dispositivos.\n\n"
            "Si no fuiste tú, elige ahora «¿Olvidaste tu contraseña?» en la pantalla de inicio "
            "de sesión y escribe a {support_email}.\n"
        ),
    ),
}


def build_reset_code_email(recipient: str, locale: Locale, *, code: str, minutes: int) -> Email:
    return _RESET_CODE_TEMPLATES[locale].render(recipient, code=code, minutes=minutes)


def build_password_changed_email(recipient: str, locale: Locale, *, support_email: str) -> Email:
    return _PASSWORD_CHANGED_TEMPLATES[locale].render(recipient, support_email=support_email)


def send_after_response(tasks: BackgroundTasks, runtime: Runtime, email: Email) -> None:
    """A slow or failing mail server then changes neither the response nor its timing."""
    tasks.add_task(run_side_effect, partial(runtime.services.mail_gateway.send, email))
