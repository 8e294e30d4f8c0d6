import re

from tests.support.api_user import PASSWORD

NEW_PASSWORD = "a new and longer password"


async def request_sign_up(client, **fields):
    defaults = {
        "email": "ana@example.com",
        "password": PASSWORD,
        "handle": "ana",
        "displayName": "Ana",
        "birthDate": "2000-04-04",
        "gender": "woman",
    }
    return await client.post("/auth/onboarding", json=defaults | fields)


async def request_sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/signin", json={"email": email, "password": password})


async def request_account(client, token_response):
    """Request the account with the token that `token_response` holds."""
    headers = {"Authorization": f"Bearer {token_response.json()['token']}"}
    return await client.get("/account", headers=headers)


async def request_reset(client, email):
    return await client.post("/auth/password-reset", json={"email": email})


async def request_reset_confirmation(client, email, code, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "newPassword": new_password}
    return await client.post("/auth/password-reset/confirm", json=body)


def extract_code(email_text):
    return re.search(r"\b\d{6}\b", email_text).group()


async def update_account(user, **fields):
    return await user.call("PATCH", "/account", json=fields)


async def get_aura(user):
    return (await user.call("GET", "/account"))["aura"]
