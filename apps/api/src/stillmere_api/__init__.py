"""HTTP API of the Stillmere app."""
