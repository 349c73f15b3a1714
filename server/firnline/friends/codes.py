import re
import secrets

# Without 0, O, 1, I and L, which are easy to confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_PATTERN = f"([{CODE_ALPHABET}]{{{CODE_LENGTH}}})"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def parse_code(text: str) -> str | None:
    """Accepts a code in any case with spaces or hyphens, or a text that contains its link."""
    compact_text = re.sub(r"[\s-]", "", text).upper()
    link_match = re.search(f"/INVITE/{CODE_PATTERN}", compact_text)
    match = link_match or re.fullmatch(CODE_PATTERN, compact_text)
    return match[1] if match else None
