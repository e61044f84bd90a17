"""Transport rules that hold for every route."""

from dataclasses import dataclass
from http import HTTPStatus

from isal import igzip
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tereno.core.error_handlers import build_error_response
from tereno.core.errors import ApiError, TooLargeError
from tereno.core.file_limit import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES, MEGABYTE
from tereno.core.urls import is_loopback_host

JSON_BODY_LIMIT = (10 * MEGABYTE, "The request body exceeds the limit of 10 MB.")
# The extra megabyte leaves room for the form's other parts.
MULTIPART_BODY_LIMIT = (MAX_FILE_BYTES + MEGABYTE, FILE_TOO_LARGE_MESSAGE)
MIN_COMPRESSED_BYTES = 2000


@dataclass
class HttpsOnlyMiddleware:
    """Refuses plain HTTP. A redirect would hide that a client sends its secrets unencrypted."""

    app: ASGIApp
    allow_loopback_http: bool

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan" or self.is_permitted(scope):
            await self.app(scope, receive, send)
            return
        error = ApiError(HTTPStatus.UPGRADE_REQUIRED, "https_required", "Connect over HTTPS.")
        await build_error_response(error)(scope, receive, send)

    def is_permitted(self, scope: Scope) -> bool:
        if scope["scheme"] in {"https", "wss"}:
            return True
        client = scope.get("client")
        return self.allow_loopback_http and client is not None and is_loopback_host(client[0])


@dataclass
class BodyLimitMiddleware:
    """Limits the request body. Starlette's equivalent cannot answer with an `ErrorBody`."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_size, error_message = MULTIPART_BODY_LIMIT if is_multipart else JSON_BODY_LIMIT
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if max(received_size, int(headers.get("content-length", 0))) > max_size:
                raise TooLargeError(error_message)
            return message

        await self.app(scope, receive_within_limit, send)


@dataclass
class EncodedPathMiddleware:
    """Routes on the percent-encoded path, so that an id may contain "/". `PathId` decodes it."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            scope["path"] = scope["raw_path"].decode("latin-1")
        await self.app(scope, receive, send)


@dataclass
class NoStoreMiddleware:
    """Keeps responses out of the phone's HTTP cache, where they would outlive a sign-out."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_uncacheable(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_uncacheable)


@dataclass
class JsonCompressionMiddleware:
    """Compresses with ISA-L, which takes a sixth of the CPU time of Starlette's zlib.

    File downloads, the only responses that are sent in parts, stay uncompressed.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if (
            scope["type"] != "http"
            or scope["path"].endswith("/file")
            or "gzip" not in Headers(scope=scope).get("accept-encoding", "")
        ):
            await self.app(scope, receive, send)
            return
        start_message: Message = {}

        async def send_compressed(message: Message) -> None:
            if message["type"] == "http.response.start":
                start_message.update(message)
                return
            if len(message["body"]) >= MIN_COMPRESSED_BYTES:
                message["body"] = igzip.compress(message["body"], compresslevel=1)
                headers = MutableHeaders(scope=start_message)
                headers["Content-Encoding"] = "gzip"
                headers["Content-Length"] = str(len(message["body"]))
                headers.add_vary_header("Accept-Encoding")
            await send(start_message)
            await send(message)

        await self.app(scope, receive, send_compressed)
