from functools import partialmethod

from mizania.auth.access_tokens import create_access_token


class SignedInUser:
    """Sends requests as one user, with a fresh access token so that the clock can move."""

    def __init__(self, http, *, actor, sign_in_id):
        self._http = http
        self._sign_in_id = sign_in_id
        self.actor = actor
        self.id = actor.user_id

    @property
    def access_token(self):
        return create_access_token(self._http.app.state.settings, self._sign_in_id)

    def send_request(self, method, path, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self._http.request(method, path, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    delete = partialmethod(send_request, "DELETE")
