//! A minimal socket.io client over WebSocket.

use futures::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream};

use super::{TestServer, WAIT_TIMEOUT};

/// Engine.IO and socket.io packet prefixes.
const PING: &str = "2";
const PONG: &str = "3";
const CONNECT: &str = "40";
const EVENT: &str = "42";
const ACK: &str = "43";

pub struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    namespace: String,
}

impl TestSocket {
    /// Connects to `namespace` with the handshake data `auth`. Returns the server's packet on refusal.
    pub async fn connect(
        server: &TestServer,
        namespace: &str,
        auth: Value,
    ) -> Result<Self, String> {
        Self::connect_to_url(&server.url, namespace, auth).await
    }

    pub async fn connect_to_url(
        base_url: &str,
        namespace: &str,
        auth: Value,
    ) -> Result<Self, String> {
        let url = format!(
            "{}/socket.io/?EIO=4&transport=websocket",
            base_url.replacen("http", "ws", 1)
        );
        let (stream, _) = tokio_tungstenite::connect_async(url).await.unwrap();
        let mut socket = Self {
            stream,
            namespace: namespace.to_owned(),
        };
        let _open_packet = socket.receive_packet().await;

        socket
            .send_packet(format!("{CONNECT}{namespace},{auth}"))
            .await;
        let packet = socket.receive_packet().await;
        if packet.starts_with(CONNECT) {
            Ok(socket)
        } else {
            Err(packet)
        }
    }

    /// Emits an event and returns the first argument of its acknowledgement.
    pub async fn emit_with_ack(&mut self, event: &str, payload: Value) -> Value {
        let arguments = json!([event, payload]);
        self.send_packet(format!("{EVENT}{},1{arguments}", self.namespace))
            .await;
        let prefix = format!("{ACK}{},1", self.namespace);
        loop {
            if let Some(json) = self.receive_packet().await.strip_prefix(&prefix) {
                return serde_json::from_str::<Value>(json).unwrap()[0].take();
            }
        }
    }

    /// Returns the payload of the next event named `event`, and skips all others.
    pub async fn receive_event(&mut self, event: &str) -> Value {
        let prefix = format!("{EVENT}{},", self.namespace);
        loop {
            if let Some(json) = self.receive_packet().await.strip_prefix(&prefix) {
                let arguments: Value = serde_json::from_str(json).unwrap();
                if arguments[0] == event {
                    return arguments[1].clone();
                }
            }
        }
    }

    async fn send_packet(&mut self, packet: String) {
        self.stream.send(packet.into()).await.unwrap();
    }

    async fn receive_packet(&mut self) -> String {
        loop {
            let message = tokio::time::timeout(WAIT_TIMEOUT, self.stream.next())
                .await
                .expect("no packet arrived");
            let packet = message
                .expect("socket closed")
                .unwrap()
                .into_text()
                .unwrap()
                .to_string();
            if packet != PING {
                return packet;
            }
            self.send_packet(PONG.to_owned()).await;
        }
    }
}
