// The other end of painter.web.js. Each look comes with a port, whose tiles are answered in order.
import { paintTile } from './paintTile';

self.onmessage = ({ data: look, ports: [port] }) => {
  port.onmessage = ({ data: coordinates }) => {
    const picture = paintTile(coordinates, look);
    port.postMessage(picture, [picture]);
  };
};
