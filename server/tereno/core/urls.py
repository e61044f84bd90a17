from ipaddress import ip_address
from urllib.parse import urlsplit


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


def require_secure_url(url: str, *, allow_loopback_http: bool) -> None:
    """Raise ValueError unless `url` is https, or http to a loopback host where that is allowed."""
    parts = urlsplit(url)
    is_loopback_http = parts.scheme == "http" and is_loopback_host(parts.hostname or "")
    if parts.scheme != "https" and not (allow_loopback_http and is_loopback_http):
        raise ValueError(f"The URL of host {parts.hostname!r} must start with https://")
