async function printPdf({ printerUrl, html }) {
  const response = await fetch(printerUrl, { method: 'POST', body: html });
  if (!response.ok) {
    throw new Error(`The print server returned ${response.status}: ${await response.text()}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

self.onconnect = ({ ports: [port] }) => {
  port.onmessage = ({ data, ports: [replyPort] }) => {
    const sendReply = (bytesOrError) => replyPort.postMessage(bytesOrError);
    printPdf(data).then(sendReply, sendReply);
  };
};
