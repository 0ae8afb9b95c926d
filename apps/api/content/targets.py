"""The levels that the renderer aims for and `content.measure` checks."""

GUIDED_LUFS = -19
AMBIENT_LUFS = -23
LOUDNESS_TOLERANCE_LU = 2
MAX_TRUE_PEAK_DBTP = -2
MAX_SEAM_DB = 3
