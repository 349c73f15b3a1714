class FakePurchaseVerifier:
    pass
