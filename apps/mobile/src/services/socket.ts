import type { Cancel, SocketListener } from './device-services';

export function openSocket(url: string, listener: SocketListener): Cancel {
	const socket = new WebSocket(url);
	socket.onopen = () => socket.send(listener.hello);
	socket.onmessage = (event) => listener.onMessage(String(event.data));
	socket.onclose = (event) => listener.onClose(event.code);
	return () => {
		socket.onmessage = null;
		socket.onclose = null;
		socket.close();
	};
}
