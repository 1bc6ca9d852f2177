use std::fs;

use rcgen::{CertifiedKey, KeyPair};
use reqwest::Certificate;
use sqlx::PgPool;
use tempfile::TempDir;

use super::fixtures::ServerProcess;
use crate::harness::acquire_database;

fn generate_certificate() -> CertifiedKey<KeyPair> {
    rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap()
}

/// The returned directory holds the two files.
async fn spawn_with_tls(
    pool: &PgPool,
    certificate: &rcgen::Certificate,
    key: &KeyPair,
) -> (ServerProcess, TempDir) {
    let directory = TempDir::new().unwrap();
    let certificate_file = directory.path().join("certificate.pem");
    let key_file = directory.path().join("key.pem");
    fs::write(&certificate_file, certificate.pem()).unwrap();
    fs::write(&key_file, key.serialize_pem()).unwrap();
    let environment = [
        ("TLS_CERTIFICATE_FILE", certificate_file.to_str().unwrap()),
        ("TLS_KEY_FILE", key_file.to_str().unwrap()),
    ];
    (ServerProcess::spawn(pool, &environment).await, directory)
}

#[tokio::test]
async fn serves_https_with_the_configured_certificate() {
    let pool = acquire_database().await;
    let CertifiedKey { cert, signing_key } = generate_certificate();
    let (server, _directory) = spawn_with_tls(&pool, &cert, &signing_key).await;
    let client = reqwest::Client::builder()
        .tls_certs_only([Certificate::from_der(cert.der()).unwrap()])
        .build()
        .unwrap();

    let url = format!("https://{}/health", server.wait_for_address().await);
    let response = client.get(url).send().await.unwrap();

    assert_eq!(response.status(), 200);
}

#[tokio::test]
async fn refuses_plain_http() {
    let pool = acquire_database().await;
    let CertifiedKey { cert, signing_key } = generate_certificate();
    let (server, _directory) = spawn_with_tls(&pool, &cert, &signing_key).await;

    let result = reqwest::get(format!("{}/health", server.wait_for_url().await)).await;

    let error = result.unwrap_err();
    assert!(error.is_request() && !error.is_connect(), "{error:?}");
}

#[tokio::test]
async fn exits_when_the_key_belongs_to_another_certificate() {
    let pool = acquire_database().await;
    let other_key = generate_certificate().signing_key;

    let (mut server, _directory) =
        spawn_with_tls(&pool, &generate_certificate().cert, &other_key).await;

    server
        .wait_for_log("error: cannot load TLS_CERTIFICATE_FILE")
        .await;
    assert_eq!(server.wait_for_exit().await.code(), Some(1));
}
