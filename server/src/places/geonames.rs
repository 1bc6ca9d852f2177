//! Imports cities from a GeoNames dump, such as `cities500.txt`.

use std::fs::File;
use std::ops::RangeInclusive;
use std::path::PathBuf;

use anyhow::{Context, bail};
use csv::StringRecord;
use encoding_rs_io::DecodeReaderBytesBuilder;
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::IndexOutdated;
use crate::notifications;
use crate::state::AppState;

const COLUMN_COUNT: usize = 19;
const BATCH_SIZE: usize = 10_000;
const MIN_LARGE_CITY_POPULATION: i32 = 50_000;
/// Feature codes of historical, abandoned and destroyed places.
const UNINHABITED_FEATURE_CODES: [&str; 3] = ["PPLH", "PPLQ", "PPLW"];

#[derive(Debug, clap::Args)]
pub struct ImportPlacesArguments {
    /// A GeoNames dump: 19 tab-separated columns, UTF-8
    file: PathBuf,
}

#[derive(Debug, PartialEq)]
struct City {
    id: Uuid,
    name: String,
    /// Separated by commas.
    alternate_names: String,
    country_code: String,
    population: i32,
    lat: f64,
    lon: f64,
}

#[derive(Default)]
struct Summary {
    imported_count: usize,
    skipped_count: usize,
    rejections: Vec<String>,
}

/// Adds or updates the file's cities. It removes none, so several files can be combined.
pub async fn import_places(
    state: &AppState,
    arguments: ImportPlacesArguments,
) -> anyhow::Result<()> {
    let file_name = arguments.file.display();
    let file = File::open(&arguments.file).with_context(|| format!("cannot open {file_name}"))?;
    let decoder = DecodeReaderBytesBuilder::new()
        .encoding(Some(encoding_rs::UTF_8))
        .bom_override(true)
        .build(file);
    let reader = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .quoting(false)
        .has_headers(false)
        .flexible(true)
        .from_reader(decoder);

    let mut transaction = state.pool.begin().await?;
    let mut summary = Summary::default();
    let mut batch = Vec::new();
    for (row_number, row) in (1_u64..).zip(reader.into_records()) {
        let row = row.with_context(|| format!("cannot read {file_name}"))?;
        if row.as_slice().trim().is_empty() {
            continue;
        }
        match parse_city(&row) {
            Ok(Some(city)) => batch.push(city),
            Ok(None) => summary.skipped_count += 1,
            Err(reason) => summary
                .rejections
                .push(format!("row {row_number}: {reason}")),
        }
        if batch.len() == BATCH_SIZE {
            summary.imported_count +=
                upsert_cities(&mut transaction, std::mem::take(&mut batch)).await?;
        }
    }
    summary.imported_count += upsert_cities(&mut transaction, batch).await?;
    if summary.imported_count == 0 {
        let cause = summary
            .rejections
            .first()
            .map_or("it has no populated place", String::as_str);
        bail!("{file_name} is not a GeoNames file of cities: {cause}");
    }
    set_nearest_large_cities(&mut transaction).await?;
    notifications::publish(&mut *transaction, &IndexOutdated::Places).await?;
    transaction.commit().await?;

    summary.print();
    Ok(())
}

impl Summary {
    fn print(&self) {
        anstream::println!(
            "Cities: {} imported, {} other features skipped, {} rejected",
            self.imported_count,
            self.skipped_count,
            self.rejections.len()
        );
        for rejection in &self.rejections {
            anstream::println!("  {rejection}");
        }
    }
}

/// Returns `None` for a feature other than an inhabited place.
fn parse_city(row: &StringRecord) -> Result<Option<City>, String> {
    // GeoNames has no quoting, but a spreadsheet adds quotes when it saves the file.
    let columns: Vec<_> = row
        .iter()
        .map(|column| column.trim().trim_matches('"'))
        .collect();
    if columns.len() < COLUMN_COUNT
        || columns[COLUMN_COUNT..]
            .iter()
            .any(|extra| !extra.is_empty())
    {
        return Err(format!(
            "expected {COLUMN_COUNT} tab-separated columns, found {}",
            columns.len()
        ));
    }
    if row.as_slice().contains([char::REPLACEMENT_CHARACTER, '\0']) {
        return Err("the text is not UTF-8, or contains U+0000".to_owned());
    }
    let geoname_id: u32 = parse_number("geonameid", columns[0], 1..=u32::MAX)?;
    let (feature_class, feature_code) = (columns[6], columns[7]);
    if feature_class != "P" || UNINHABITED_FEATURE_CODES.contains(&feature_code) {
        return Ok(None);
    }
    if columns[1].is_empty() {
        return Err("name is empty".to_owned());
    }
    let url = format!("https://sws.geonames.org/{geoname_id}/");
    Ok(Some(City {
        id: Uuid::new_v5(&Uuid::NAMESPACE_URL, url.as_bytes()),
        name: columns[1].to_owned(),
        alternate_names: columns[3].to_owned(),
        country_code: columns[8].to_uppercase(),
        population: match columns[14] {
            "" => 0,
            text => parse_number("population", text, 0..=i32::MAX)?,
        },
        lat: parse_number("latitude", columns[4], -90.0..=90.0)?,
        lon: parse_number("longitude", columns[5], -180.0..=180.0)?,
    }))
}

fn parse_number<T>(column_name: &str, text: &str, range: RangeInclusive<T>) -> Result<T, String>
where
    T: std::str::FromStr + PartialOrd + std::fmt::Display,
{
    // Spreadsheets write the decimal separator and minus sign of their locale.
    let number = text
        .replace(',', ".")
        .replace('\u{2212}', "-")
        .parse()
        .ok()
        .filter(|number| range.contains(number));
    number.ok_or_else(|| {
        format!(
            "{column_name} {text:?} is not a number from {} to {}",
            range.start(),
            range.end()
        )
    })
}

async fn upsert_cities(connection: &mut PgConnection, cities: Vec<City>) -> sqlx::Result<usize> {
    let (ids, names, alternate_names, country_codes, populations, lats, lons): (
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
    ) = cities
        .into_iter()
        .unique_by(|city| city.id)
        .map(|city| {
            (
                city.id,
                city.name,
                city.alternate_names,
                city.country_code,
                city.population,
                city.lat,
                city.lon,
            )
        })
        .multiunzip();
    sqlx::query!(
        "INSERT INTO places (id, kind, name, alternate_names, country_code, population, lat, lon)
         SELECT id, 'city', name, string_to_array(alternate_names, ','), nullif(country_code, ''),
             population, lat, lon
         FROM unnest($1::uuid[], $2::text[], $3::text[], $4::text[], $5::integer[], $6::float8[], $7::float8[])
             AS city (id, name, alternate_names, country_code, population, lat, lon)
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, alternate_names = excluded.alternate_names,
             country_code = excluded.country_code, population = excluded.population,
             lat = excluded.lat, lon = excluded.lon",
        &ids,
        &names,
        &alternate_names,
        &country_codes,
        &populations,
        &lats,
        &lons,
    )
    .execute(connection)
    .await?;
    Ok(ids.len())
}

/// Tells apart the small cities of one country that share a name.
async fn set_nearest_large_cities(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH large_cities AS MATERIALIZED (
             SELECT name, country_code, lat, lon FROM places WHERE kind = 'city' AND population >= $1
         )
         UPDATE places SET locality = (
             SELECT large.name FROM large_cities AS large
             WHERE large.country_code = places.country_code AND large.name <> places.name
             ORDER BY get_distance_m(large.lat, large.lon, places.lat, places.lon) LIMIT 1
         )
         WHERE kind = 'city' AND population < $1 AND (country_code, name) IN (
             SELECT country_code, name FROM places WHERE kind = 'city' GROUP BY 1, 2 HAVING count(*) > 1
         )",
        MIN_LARGE_CITY_POPULATION,
    )
    .execute(connection)
    .await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    const ROW: &str = "1\tKöln\tKoeln\tCologne,Keulen\t50.93\t6.95\tP\tPPLA2\tDE\t\t07\t\t\t\t963395\t\t58\tEurope/Berlin\t2020-11-12";

    fn parse_line(line: &str) -> Result<Option<City>, String> {
        parse_city(&line.split('\t').collect())
    }

    #[test]
    fn reads_row_as_saved_by_a_spreadsheet() {
        let saved = ROW
            .replace("Cologne,Keulen", "\"Cologne,Keulen\"")
            .replace("50.93", "50,93");

        assert_eq!(parse_line(&saved), Ok(parse_line(ROW).unwrap()));
    }

    #[test]
    fn skips_abandoned_place() {
        assert_eq!(parse_line(&ROW.replace("PPLA2", "PPLQ")), Ok(None));
    }

    #[test]
    fn names_column_and_value_of_bad_number() {
        let reason = parse_line(&ROW.replace("50.93", "NaN")).unwrap_err();

        assert_eq!(reason, "latitude \"NaN\" is not a number from -90 to 90");
    }

    #[test]
    fn rejects_truncated_row() {
        assert_eq!(
            parse_line(&ROW[..20]).unwrap_err(),
            "expected 19 tab-separated columns, found 4"
        );
    }
}
