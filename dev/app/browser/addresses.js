// Where this page's API and control server are. Tests name their own ports in the page's query.
const query = new URLSearchParams(window.location.search);
const onLoopback = (port) => `http://127.0.0.1:${Number(port)}`;

export const API_URL = onLoopback(query.get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT);
export const CONTROL_URL = onLoopback(query.get('controlPort') ?? process.env.EXPO_PUBLIC_CONTROL_PORT);

export const pictureUrl = (id) => `${CONTROL_URL}/pictures/${id}`;
