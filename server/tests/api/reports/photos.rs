use std::io::Cursor;
use std::path::PathBuf;

use image::codecs::jpeg::JpegEncoder;
use image::{GenericImageView, ImageEncoder, ImageFormat, RgbImage};
use ohmward_server::reports::delete_user_photos;
use reqwest::multipart::Part;

use super::{Scenario, create_form};
use crate::harness::TestResponse;

const LOCATION_MARKER: &[u8] = b"52.0908N 5.1222E";

fn encode_image(width: u32, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    RgbImage::new(width, 8)
        .write_to(&mut bytes, format)
        .unwrap();
    bytes.into_inner()
}

/// A 16 by 8 JPEG whose Exif block says "rotate by 90 degrees" and holds `LOCATION_MARKER`.
fn encode_camera_photo() -> Vec<u8> {
    let orientation_entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, 6, 0, 0];
    let exif = [
        &b"MM\0*\0\0\0\x08\0\x01"[..],
        &orientation_entry,
        &[0; 4],
        LOCATION_MARKER,
    ]
    .concat();
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata(exif).unwrap();
    RgbImage::new(16, 8).write_with_encoder(encoder).unwrap();
    bytes
}

fn contains_location(photo: &[u8]) -> bool {
    photo
        .windows(LOCATION_MARKER.len())
        .any(|window| window == LOCATION_MARKER)
}

async fn send_photo(scenario: &Scenario, photo: Vec<u8>) -> TestResponse {
    let part = Part::bytes(photo)
        .file_name("photo.jpg")
        .mime_str("image/jpeg")
        .unwrap();
    scenario
        .send_report(create_form().part("photo", part))
        .await
}

async fn store_photo(scenario: &Scenario, photo: Vec<u8>) -> PathBuf {
    send_photo(scenario, photo).await.expect_success();
    let reports = scenario.list_reports().await;
    scenario
        .server
        .state
        .settings
        .storage_directory
        .join(reports[0]["photoPath"].as_str().unwrap())
}

#[tokio::test]
async fn removes_metadata() {
    let scenario = Scenario::start().await;
    assert!(contains_location(&encode_camera_photo()));

    let path = store_photo(&scenario, encode_camera_photo()).await;

    assert!(!contains_location(&std::fs::read(path).unwrap()));
}

#[tokio::test]
async fn stores_photo_upright() {
    let scenario = Scenario::start().await;

    let path = store_photo(&scenario, encode_camera_photo()).await;

    assert_eq!(image::open(path).unwrap().dimensions(), (8, 16));
}

#[tokio::test]
async fn accepts_png_and_webp() {
    let scenario = Scenario::start().await;

    for format in [ImageFormat::Png, ImageFormat::WebP] {
        send_photo(&scenario, encode_image(16, format))
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn rejects_other_file_named_jpeg_and_saves_no_report() {
    let scenario = Scenario::start().await;

    send_photo(&scenario, b"%PDF-1.7".to_vec())
        .await
        .assert_error(415, "photo_unsupported");

    assert!(scenario.list_reports().await.is_empty());
}

#[tokio::test]
async fn rejects_photo_over_10_mib() {
    let scenario = Scenario::start().await;

    send_photo(&scenario, vec![0; 10 * 1024 * 1024 + 1])
        .await
        .assert_error(413, "photo_too_large");
}

#[tokio::test]
async fn rejects_photo_over_8192_pixels_wide() {
    let scenario = Scenario::start().await;

    send_photo(&scenario, encode_image(8193, ImageFormat::Png))
        .await
        .assert_error(413, "photo_too_large");
}

#[tokio::test]
async fn deletes_the_photos_of_a_user() {
    let scenario = Scenario::start().await;
    let path = store_photo(&scenario, encode_camera_photo()).await;

    delete_user_photos(&scenario.server.state, scenario.user.id)
        .await
        .unwrap();

    assert!(!path.exists());
}

#[tokio::test]
async fn deletion_keeps_the_photos_of_other_users() {
    let scenario = Scenario::start().await;
    let path = store_photo(&scenario, encode_camera_photo()).await;
    let other_user = scenario.server.create_user().await;

    delete_user_photos(&scenario.server.state, other_user.id)
        .await
        .unwrap();

    assert!(path.exists());
}
