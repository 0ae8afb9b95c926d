from ipaddress import AddressValueError, IPv6Address, IPv6Network

_SUBSCRIBER_PREFIX_LENGTH = 64


def normalize_client_address(host: str) -> str:
    """Reduce an IPv6 address to its network, because one subscriber holds all of its addresses."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    network = IPv6Network((address, _SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
