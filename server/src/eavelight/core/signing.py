import hashlib
import hmac


def calculate_signature(key: str, message: str) -> bytes:
    return hmac.digest(key.encode(), message.encode(), "sha256")


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def is_same_secret(actual: str, expected: str) -> bool:
    return hmac.compare_digest(actual.encode(), expected.encode())
