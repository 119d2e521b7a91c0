import { useEffect, useState } from 'react';

const layers: ((isCovered: boolean) => void)[] = [];

function tellLayers(): void {
	layers.forEach((setIsCovered, index) => setIsCovered(index < layers.length - 1));
}

/** Whether another caller has mounted since this one did, and is still there. */
export function useIsCovered(): boolean {
	const [isCovered, setIsCovered] = useState(false);
	useEffect(() => {
		layers.push(setIsCovered);
		tellLayers();
		return () => {
			layers.splice(layers.indexOf(setIsCovered), 1);
			tellLayers();
		};
	}, []);
	return isCovered;
}
