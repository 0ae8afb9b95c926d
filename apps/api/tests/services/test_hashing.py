from stillmere_api.services.hashing import KeyedHasher, PasswordHasher


async def test_composed_and_decomposed_passwords_match():
    hasher = PasswordHasher()

    password_hash = await hasher.hash_password("caf\u00e9 au lait")

    assert await hasher.verify_password("cafe\u0301 au lait", password_hash)


def test_keyed_hash_depends_on_the_secret():
    assert KeyedHasher("first").hash_values("123456") != KeyedHasher("second").hash_values("123456")
