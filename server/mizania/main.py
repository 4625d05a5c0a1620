"""The production entry point of the API: `uvicorn mizania.main:app`."""

import gc
import sys

from mizania.api import create_app
from mizania.core.logs import configure_logging
from mizania.core.settings import Settings, load_settings
from mizania.integrations import create_integrations

settings = load_settings(Settings)
configure_logging(settings.log_level)
app = create_app(settings, create_integrations())

# Otherwise each full garbage collection walks every module and route, and pauses all requests.
gc.freeze()
# A Paybill acknowledgment regains the interpreter lock after each of a dozen system calls. Beside
# a busy thread, each would wait for the default of 5 ms.
sys.setswitchinterval(0.0005)
