"""Card payments: connected accounts, checkouts and refunds through the card processor."""
