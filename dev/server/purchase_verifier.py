class DevPurchaseVerifier:
    pass
