from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.auth.models import SignInCode
from eavelight.auth.service import derive_code
from eavelight.companies.mail import send_company_mail
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.runtime import Runtime
from eavelight.mail.compose import MailContent, MailSender, compose_mail

PRODUCT_NAME = "Eavelight"


def send_sign_in_code(runtime: Runtime, session: Session, code_id: UUID) -> None:
    code = session.get(SignInCode, code_id)
    if code is None or code.expires_at <= get_now():
        return
    content = MailContent(
        subject=f"Your {PRODUCT_NAME} sign-in code",
        paragraphs=["Enter this code to sign in. It works once and expires in ten minutes."],
        highlight=derive_code(runtime.settings, code.id),
        footer="If you didn't ask for a code, you can ignore this email.",
    )
    runtime.adapters.mailer.send(compose_mail(code.email, MailSender(PRODUCT_NAME), content))


def send_invitation(runtime: Runtime, session: Session, user_id: UUID) -> None:
    user = session.get_one(User, user_id)
    company = get_company(session)
    content = MailContent(
        subject=f"Join {company.name} on {PRODUCT_NAME}",
        paragraphs=[
            f"Hi {user.name},",
            f"{company.name} added you to its team. Open the {PRODUCT_NAME} app and sign in with "
            f"{user.email}. You don't need a password.",
        ],
    )
    send_company_mail(runtime, session, user.email, content)
