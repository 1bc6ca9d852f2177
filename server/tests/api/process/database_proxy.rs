//! A TCP proxy that makes PostgreSQL unavailable to one server process.

use futures::FutureExt;
use sqlx::{ConnectOptions, PgPool};
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use tokio_util::sync::CancellationToken;

use super::fixtures::ServerProcess;

pub struct DatabaseProxy {
    is_connected: watch::Sender<bool>,
    stall: CancellationToken,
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
        let stall = CancellationToken::new();
        let proxy_stall = stall.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(forward_bytes(
                    stream,
                    upstream.clone(),
                    receiver.clone(),
                    proxy_stall.clone(),
                ));
            }
        });

        let server = ServerProcess::spawn(pool, &[("DATABASE_URL", proxy_url.as_str())]).await;
        server.wait_for_address().await;
        (
            Self {
                is_connected,
                stall,
            },
            server,
        )
    }

    /// Closes every connection, and each new one until `reconnect`.
    pub fn disconnect(&self) {
        self.is_connected.send_replace(false);
    }

    /// Makes the connections that now listen for events silent, without closing them.
    pub fn stall_listeners(&self) {
        self.stall.cancel();
    }

    pub fn reconnect(&self) {
        self.is_connected.send_replace(true);
    }
}

async fn forward_bytes(
    mut stream: TcpStream,
    upstream_address: (String, u16),
    mut is_connected: watch::Receiver<bool>,
    stall: CancellationToken,
) -> std::io::Result<()> {
    let mut upstream = TcpStream::connect(upstream_address).await?;
    let (mut request, mut response) = ([0; 8192], [0; 8192]);
    let mut can_stall = false;
    loop {
        tokio::select! {
            biased;
            _ = is_connected.wait_for(|is_connected| !is_connected).map(drop) => return Ok(()),
            () = stall.cancelled(), if can_stall => std::future::pending().await,
            length = stream.read(&mut request) => {
                let bytes @ [_, ..] = &request[..length?] else { return Ok(()) };
                can_stall |= !stall.is_cancelled() && String::from_utf8_lossy(bytes).contains("LISTEN");
                upstream.write_all(bytes).await?;
            }
            length = upstream.read(&mut response) => {
                let bytes @ [_, ..] = &response[..length?] else { return Ok(()) };
                stream.write_all(bytes).await?;
            }
        }
    }
}
