import uvicorn
from starlette.types import ASGIApp

from hansap.realtime.server import MAX_SOCKET_PACKET_BYTES
from hansap.settings import Settings

GRACEFUL_SHUTDOWN_SECONDS = 20
# Longer than a proxy's usual 60 s idle timeout, so the proxy never reuses a closing connection.
KEEP_ALIVE_SECONDS = 75


def create_http_server(app: ASGIApp, settings: Settings) -> uvicorn.Server:
    """Return a server that finishes its running requests on SIGTERM."""
    return uvicorn.Server(
        uvicorn.Config(
            app,
            host=settings.host,
            port=settings.port,
            forwarded_allow_ips=settings.forwarded_allow_ips,
            log_config=None,
            access_log=False,
            ws_max_size=MAX_SOCKET_PACKET_BYTES,
            # Compression state costs far more memory per socket than short packets save.
            ws_per_message_deflate=False,
            # Engine.IO has its own heartbeat.
            ws_ping_interval=None,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        )
    )
