class FakeMailSender:
    pass
