import pytest

from slotline.web.client_address import normalize_address


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
        ("not an address", "unknown"),
    ],
)
def test_address_is_normalized(host, expected):
    assert normalize_address(host) == expected
