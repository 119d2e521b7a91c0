import type { Cancel, SocketListener } from './device-services';

export function openSocket(url: string, listener: SocketListener): Cancel {
	const socket = new WebSocket(url);
	socket.onopen = () => socket.send(listener.hello);
	socket.onmessage = (event) => listener.onMessage(String(event.data));
	// Every failure is followed by a close, which is where it is handled.
	socket.onerror = () => undefined;
	socket.onclose = (event) => listener.onClose(event.code);
	return () => {
		socket.onmessage = null;
		socket.onclose = null;
		socket.close();
	};
}
