/** Reloads the page when Metro reports a changed source file. */
export function reloadOnChange() {
  const socket = new WebSocket(`ws://${location.host}/hot`);
  const entryPoints = [document.querySelector('script[src*=".bundle"]').src];
  socket.onopen = () => socket.send(JSON.stringify({ type: 'register-entrypoints', entryPoints }));
  socket.onmessage = event => {
    const { type, body } = JSON.parse(event.data);
    if (type === 'update' && !body.isInitialUpdate) {
      location.reload();
    }
  };
}
