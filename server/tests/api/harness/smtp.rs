//! A minimal SMTP server that keeps the messages it receives.

use std::sync::{Arc, Mutex};

use ohmward_server::settings::Settings;
use regex::Regex;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use super::TestServer;

pub const SUPPORT_EMAIL: &str = "support@example.com";

#[derive(Clone)]
pub struct TestInbox {
    pub url: String,
    messages: Arc<Mutex<Vec<String>>>,
}

impl TestInbox {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let inbox = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            messages: Arc::default(),
        };
        let receiver = inbox.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(receiver.clone().receive_messages(stream));
            }
        });
        inbox
    }

    pub async fn start_with_server() -> (Self, TestServer) {
        let inbox = Self::start().await;
        let server = TestServer::start_with_settings(|settings| inbox.configure(settings)).await;
        (inbox, server)
    }

    /// Delivers the queued mail and returns it with its headers, in transfer encoding.
    pub async fn take_messages(&self, server: &TestServer) -> Vec<String> {
        server.run_jobs().await;
        std::mem::take(&mut self.messages.lock().unwrap())
    }

    pub fn count_messages(&self) -> usize {
        self.messages.lock().unwrap().len()
    }

    /// Returns the code in the only queued mail.
    pub async fn take_code(&self, server: &TestServer) -> String {
        let [message] = self.take_messages(server).await.try_into().unwrap();
        Regex::new(r"code is (\d{8})")
            .unwrap()
            .captures(&message)
            .unwrap()[1]
            .to_owned()
    }

    pub fn configure(&self, settings: &mut Settings) {
        settings.mail.smtp_url = Some(self.url.clone().into());
        settings.mail.mail_from = Some("Ohmward <hello@example.com>".parse().unwrap());
        settings.support.support_email = Some(SUPPORT_EMAIL.parse().unwrap());
    }

    async fn receive_messages(self, mut stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &(line + "\n");
                }
                self.messages.lock().unwrap().push(message);
            }
            writer.write_all(b"250 OK\r\n").await?;
        }
        Ok(())
    }
}
