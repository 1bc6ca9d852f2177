//! A TCP proxy that makes PostgreSQL unavailable to one server process.

use sqlx::{ConnectOptions, PgPool};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use super::fixtures::ServerProcess;

pub struct DatabaseProxy {
    is_connected: watch::Sender<bool>,
}

impl DatabaseProxy {
    /// Returns once the server listens.
    pub async fn start_with_server(pool: &PgPool) -> (Self, ServerProcess) {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let options = pool.connect_options();
        let proxy_url = (*options)
            .clone()
            .host("127.0.0.1")
            .port(listener.local_addr().unwrap().port())
            .to_url_lossy();

        let (is_connected, receiver) = watch::channel(true);
        let upstream = (options.get_host().to_owned(), options.get_port());
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(forward_bytes(stream, upstream.clone(), receiver.clone()));
            }
        });

        let server = ServerProcess::spawn(pool, &[("DATABASE_URL", proxy_url.as_str())]).await;
        server.wait_for_address().await;
        (Self { is_connected }, server)
    }

    /// Closes every connection, and each new one until `reconnect`.
    pub fn disconnect(&self) {
        self.is_connected.send_replace(false);
    }

    pub fn reconnect(&self) {
        self.is_connected.send_replace(true);
    }
}

async fn forward_bytes(
    mut stream: TcpStream,
    upstream_address: (String, u16),
    mut is_connected: watch::Receiver<bool>,
) -> std::io::Result<()> {
    let mut upstream = TcpStream::connect(upstream_address).await?;
    tokio::select! {
        biased;
        _ = is_connected.wait_for(|is_connected| !is_connected) => Ok(()),
        result = tokio::io::copy_bidirectional(&mut stream, &mut upstream) => result.map(drop),
    }
}
