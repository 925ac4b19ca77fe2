import { once } from "node:events";
import { connect } from "node:net";
import { expect, test } from "vitest";
import { setUpCluster } from "../support/cluster";

const REQUEST_LINE = "POST /auth/signin HTTP/1.1\r\nHost: localhost\r\n";
const HEADERS = `${REQUEST_LINE}Content-Type: application/json\r\nContent-Length: 1000\r\n\r\n`;

const cluster = setUpCluster(1);

test.concurrent.each([
  { name: "headers that trickle in", start: `${REQUEST_LINE}X`, drip: "x", timeoutSeconds: 15 },
  { name: "a body that stops", start: HEADERS, drip: "", timeoutSeconds: 45 },
  { name: "a body that trickles in", start: HEADERS, drip: " ", timeoutSeconds: 120 },
])(
  "a request with $name is cut after $timeoutSeconds seconds",
  async ({ start, drip, timeoutSeconds }) => {
    const { hostname, port } = new URL(cluster.servers[0].url);
    const socket = connect(Number(port), hostname).resume();
    const startMs = performance.now();
    socket.write(start);
    const timer = setInterval(() => socket.write(drip), 2000);

    await Promise.allSettled([once(socket, "close")]);
    clearInterval(timer);

    const elapsedSeconds = (performance.now() - startMs) / 1000;
    expect(Math.abs(elapsedSeconds - timeoutSeconds)).toBeLessThan(5);
  },
  150_000,
);
