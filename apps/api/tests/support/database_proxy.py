import asyncio
from contextlib import closing, suppress


class DatabaseProxy:
    """A loopback TCP proxy to PostgreSQL. To a client, stopping it is a server shutdown."""

    def __init__(self, port, connection_info):
        self.port = port
        self._target_host = connection_info.host
        self._target_port = connection_info.port
        self._writers = []

    async def start_listening(self):
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1", self.port)

    async def stop_listening(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()
        await self._server.wait_closed()

    async def _handle_connection(self, client_reader, client_writer):
        server_reader, server_writer = await self._connect_to_target()
        self._writers += [client_writer, server_writer]
        await asyncio.gather(
            _copy_stream(client_reader, server_writer), _copy_stream(server_reader, client_writer)
        )

    def _connect_to_target(self):
        if self._target_host.startswith("/"):
            return asyncio.open_unix_connection(f"{self._target_host}/.s.PGSQL.{self._target_port}")
        return asyncio.open_connection(self._target_host, self._target_port)


async def _copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionResetError):
        while chunk := await reader.read(65_536):
            writer.write(chunk)
