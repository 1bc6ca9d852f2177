use reqwest::Method;

use crate::harness::{PASSWORD, TestInbox, TestResponse, TestServer};

async fn submit_form(server: &TestServer, path: &str, fields: &[(&str, &str)]) -> String {
    let response = TestResponse::receive(
        server
            .guest()
            .build_request(Method::POST, path)
            .form(fields),
    )
    .await;
    String::from_utf8(response.bytes).unwrap()
}

#[tokio::test]
async fn mailed_code_schedules_the_deletion() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    inbox.take_messages(&server).await;
    submit_form(&server, "/delete-account", &[("email", &user.email)]).await;
    let code = inbox.take_code(&server).await;

    let page = submit_form(
        &server,
        "/delete-account-confirmation",
        &[("email", &user.email), ("code", &code)],
    )
    .await;

    assert!(page.contains("will be deleted in 14 days"));
    user.get("/account")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn wrong_code_changes_nothing() {
    let (_inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;

    let page = submit_form(
        &server,
        "/delete-account-confirmation",
        &[("email", &user.email), ("code", "1")],
    )
    .await;

    assert!(page.contains("This code is wrong"));
    user.get("/account").await.expect_success();
}

#[tokio::test]
async fn escapes_the_typed_address() {
    let server = TestServer::start().await;

    let page = submit_form(&server, "/delete-account", &[("email", "\"><b>")]).await;

    assert!(page.contains("&quot;&gt;&lt;b&gt;"));
}

#[tokio::test]
async fn follows_the_browser_language() {
    let server = TestServer::start().await;
    let request = server
        .guest()
        .build_request(Method::GET, "/delete-account")
        .header("accept-language", "de-DE");

    let page = String::from_utf8(TestResponse::receive(request).await.bytes).unwrap();

    assert!(page.contains("Mein Konto löschen"));
}

#[tokio::test]
async fn deletion_code_does_not_verify_the_address() {
    let (inbox, server) = TestInbox::start_with_server().await;
    let user = server.create_user().await;
    inbox.take_messages(&server).await;
    submit_form(&server, "/delete-account", &[("email", &user.email)]).await;
    let code = inbox.take_code(&server).await;

    submit_form(
        &server,
        "/delete-account-confirmation",
        &[("email", &user.email), ("code", &code)],
    )
    .await;

    let login = server.log_in(&user.email, PASSWORD).await;
    assert_eq!(login.body["user"]["isEmailVerified"], false);
}
