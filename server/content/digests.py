import hashlib
import json


def compute_digest(value: object) -> str:
    """Return a short hash of `value`, by which a later request can tell that it has changed."""
    return hashlib.sha256(json.dumps(value, default=str).encode()).hexdigest()[:16]
