import { connect, type Socket } from "node:net";
import type { TestClient } from "./client";

/** Sends most of an upload, and then nothing. `status` is the reply's, or null if the line closes without one. */
export function stalledUpload(user: TestClient, bytes: Buffer): { socket: Socket; status: Promise<number | null> } {
  const { hostname, port } = new URL(user.url);
  const socket = connect(Number(port), hostname).on("error", () => {});
  const lines = [
    "POST /media HTTP/1.1",
    `Host: ${hostname}`,
    `Authorization: Bearer ${user.session?.accessToken}`,
    "Content-Type: multipart/form-data; boundary=edge",
    `Content-Length: ${bytes.length + 1000}`,
    "",
    "--edge",
    'Content-Disposition: form-data; name="file"; filename="photo.jpg"',
    "",
    "",
  ];
  socket.write(lines.join("\r\n"));
  socket.write(bytes);
  const status = new Promise<number | null>((resolve) => {
    socket.once("data", (reply) => resolve(Number(`${reply}`.split(" ")[1]))).once("close", () => resolve(null));
  });
  return { socket, status };
}
