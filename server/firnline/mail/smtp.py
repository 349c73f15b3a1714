from firnline.mail.sender import MailSender
from firnline.mail.settings import MailSettings


def create_mail_sender(settings: MailSettings) -> MailSender:
    raise NotImplementedError
