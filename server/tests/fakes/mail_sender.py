class FakeMailSender:
    def __init__(self):
        self.messages = []

    def send_mail(self, message):
        self.messages.append(message)
