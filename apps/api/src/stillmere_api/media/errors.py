class MediaError(Exception):
    """An invalid catalogue entry or media file. Each problem is one line for an editor."""

    def __init__(self, *problems: str) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems
