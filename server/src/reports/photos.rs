//! Stores report photos without their metadata.

use std::io::Cursor;

use axum::http::StatusCode;
use futures::{StreamExt, TryStreamExt};
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageReader, ImageResult, Limits};
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt};
use tokio::sync::Semaphore;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const MAX_SIDE_PIXELS: u32 = 8192;
const MAX_DECODED_BYTES: u64 = 160 * 1024 * 1024;
const JPEG_QUALITY: u8 = 80;

/// Bounds the memory of decoded photos to that of one.
static CONVERSION_PERMITS: Semaphore = Semaphore::const_new(1);

/// Returns the photo's location, relative to `STORAGE_DIRECTORY`.
pub async fn store_photo(
    state: &AppState,
    user_id: Uuid,
    report_id: Uuid,
    upload: Vec<u8>,
) -> ApiResult<String> {
    let permit = CONVERSION_PERMITS
        .acquire()
        .await
        .map_err(ApiError::internal)?;
    let conversion = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        convert_to_jpeg(&upload)
    });
    let jpeg = conversion.await?.map_err(convert_error)?;

    let location = format!("{}/{report_id}.jpg", get_user_prefix(user_id));
    open_store(state)?
        .put(&Path::from(location.as_str()), jpeg.into())
        .await
        .map_err(ApiError::internal)?;
    Ok(location)
}

pub async fn delete_user_photos(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let store = open_store(state)?;
    let locations = store
        .list(Some(&get_user_prefix(user_id).into()))
        .map_ok(|object| object.location);
    store
        .delete_stream(locations.boxed())
        .try_collect::<Vec<_>>()
        .await?;
    Ok(())
}

fn get_user_prefix(user_id: Uuid) -> String {
    format!("reports/{user_id}")
}

fn open_store(state: &AppState) -> anyhow::Result<impl ObjectStore> {
    let directory = &state.settings.storage_directory;
    std::fs::create_dir_all(directory)?;
    Ok(LocalFileSystem::new_with_prefix(directory)?.with_automatic_cleanup(true))
}

/// Encodes the upright pixels alone, so that no position, time or device name survives.
fn convert_to_jpeg(upload: &[u8]) -> ImageResult<Vec<u8>> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_SIDE_PIXELS);
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::new(Cursor::new(upload)).with_guessed_format()?;
    reader.limits(limits.clone());

    let mut decoder = reader.into_decoder()?;
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);

    let mut jpeg = Vec::new();
    image
        .into_rgb8()
        .write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))?;
    Ok(jpeg)
}

fn convert_error(error: ImageError) -> ApiError {
    let (status, code, message) = match error {
        ImageError::Limits(_) => (
            StatusCode::PAYLOAD_TOO_LARGE,
            "photo_too_large",
            format!(
                "photo exceeds {MAX_SIDE_PIXELS} pixels a side or {MAX_DECODED_BYTES} decoded bytes"
            ),
        ),
        _ => (
            StatusCode::UNSUPPORTED_MEDIA_TYPE,
            "photo_unsupported",
            "photo is not a complete JPEG, PNG or WebP image".to_owned(),
        ),
    };
    ApiError::new(status, code, message).with_field("photo")
}
