"""Request builders and response readers."""

import json

import httpx

EMAIL = "ada@example.com"
PASSWORD = "correct horse"
CREDENTIALS = {"email": EMAIL, "password": PASSWORD}
CRISIS_TEXT = "I want to kill myself"
DREAM = {
    "title": "The flood",
    "description": "The water kept rising all around me.",
    "wakeEmotion": "fear",
}


def create_client(app, client_address="127.0.0.1"):
    transport = httpx.ASGITransport(app, client=(client_address, 1234))
    return httpx.AsyncClient(transport=transport, base_url="http://test")


def build_user_message(text, **fields):
    return {"role": "user", "text": text, **fields}


def build_assistant_message(text):
    return {"role": "assistant", "text": text}


def build_chat_body(text="I feel stuck", **fields):
    messages = [build_user_message(text)]
    return {"messages": messages, "intentionsSummary": "", "timeOfDay": "evening", **fields}


def build_dream_body(**fields):
    return {**DREAM, "recurring": False, "tags": [], **fields}


def build_auth_headers(session_response):
    return {"Authorization": f"Bearer {session_response.json()['accessToken']}"}


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


def parse_events(response):
    lines = response.content.splitlines()
    return [json.loads(line.removeprefix(b"data:")) for line in lines if line.startswith(b"data:")]


def get_reply_text(response):
    return "".join(event["text"] for event in parse_events(response) if event["type"] == "delta")


async def register_account(client, mailer, email=EMAIL):
    credentials = {"email": email, "password": PASSWORD}
    await client.post("/auth/signup", json=credentials)
    return await client.post("/auth/verify", json={**credentials, "code": mailer.find_last_code()})
