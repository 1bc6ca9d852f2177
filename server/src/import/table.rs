//! Reads a CSV file by column name, whatever its delimiter, column order and title rows.

use std::collections::HashMap;
use std::io::{self, Cursor, Read};

use anyhow::{Context, bail};
use csv::{ByteRecord, ReaderBuilder, StringRecord};
use deunicode::deunicode;
use itertools::Itertools;

use super::sink::StationSink;
use super::values::{clean_text, parse_number};

const DELIMITERS: [u8; 4] = [b',', b';', b'\t', b'|'];
/// The header must end within this many bytes.
const MAX_PREAMBLE_BYTES: u64 = 64 * 1024;

/// A column that may be absent from the file.
#[derive(Clone)]
pub struct Column {
    name: String,
    index: Option<usize>,
}

impl Column {
    /// Returns this column if the file has it, and `other` otherwise.
    pub fn or(self, other: Self) -> Self {
        if self.index.is_some() { self } else { other }
    }
}

pub struct Row {
    /// From 1. An empty line and a quoted line break do not start a row.
    pub number: u64,
    cells: StringRecord,
}

impl Row {
    pub fn get_cell(&self, column: &Column) -> &str {
        column
            .index
            .and_then(|index| self.cells.get(index))
            .unwrap_or_default()
            .trim()
    }

    pub fn get_text(&self, column: &Column) -> Option<String> {
        clean_text(self.get_cell(column))
    }

    /// Returns an id or postal code without the decimals and separators that a spreadsheet adds to digits.
    pub fn get_code(&self, column: &Column) -> Option<String> {
        let text = self.get_text(column)?;
        let number = [".0", ",0"]
            .iter()
            .find_map(|suffix| text.strip_suffix(suffix))
            .unwrap_or(&text);
        let digits = number.replace([' ', '.', ','], "");
        Some(if digits.parse::<u64>().is_ok() {
            digits
        } else {
            text
        })
    }

    pub fn get_number(&self, column: &Column) -> Result<f64, String> {
        self.parse_cell(column, parse_number)
    }

    /// Calls `parse` with the column's name and the cell's text.
    pub fn parse_cell<T>(
        &self,
        column: &Column,
        parse: impl Fn(&str, &str) -> Result<T, String>,
    ) -> Result<T, String> {
        parse(&column.name, self.get_cell(column))
    }
}

/// Remembers the last byte, by which a file cut within a row is recognised.
struct LastByteReader<'a> {
    inner: Box<dyn Read + 'a>,
    last_byte: u8,
}

impl Read for LastByteReader<'_> {
    fn read(&mut self, buffer: &mut [u8]) -> io::Result<usize> {
        let count = self.inner.read(buffer)?;
        self.last_byte = buffer[..count].last().copied().unwrap_or(self.last_byte);
        Ok(count)
    }
}

pub struct Table<'a> {
    reader: csv::Reader<LastByteReader<'a>>,
    header: Header,
}

struct Header {
    delimiter: u8,
    row_number: u64,
    cell_count: usize,
    indexes: HashMap<String, usize>,
}

impl<'a> Table<'a> {
    /// The header is the first row that has all `required_columns`.
    pub fn open(mut input: impl Read + 'a, required_columns: &[&str]) -> anyhow::Result<Self> {
        let mut preamble = Vec::new();
        input
            .by_ref()
            .take(MAX_PREAMBLE_BYTES)
            .read_to_end(&mut preamble)?;
        let header = find_header(&preamble, required_columns)?;
        let inner = Box::new(Cursor::new(preamble).chain(input));
        let reader = create_reader(
            LastByteReader {
                inner,
                last_byte: 0,
            },
            header.delimiter,
        );
        Ok(Self { reader, header })
    }

    pub fn get_column(&self, name: &str) -> Column {
        Column {
            name: name.to_owned(),
            index: self.header.indexes.get(&normalize_name(name)).copied(),
        }
    }

    /// Calls `read_row` for each data row, and reports the rows for which it returns a reason.
    /// The station that `get_reference` names for such a row stays as it is stored.
    pub fn read_rows(
        mut self,
        sink: &mut StationSink,
        get_reference: impl Fn(&Row) -> Option<String>,
        mut read_row: impl FnMut(&Row, &mut StationSink) -> Result<(), String>,
    ) -> anyhow::Result<()> {
        let mut record = ByteRecord::new();
        let (mut number, mut last_cell_count) = (0, self.header.cell_count);
        while self.reader.read_byte_record(&mut record)? && sink.is_open() {
            number += 1;
            if number <= self.header.row_number || record.iter().all(is_blank) {
                continue;
            }
            last_cell_count = record.len();
            let row = decode_row(&record, number);
            if let Err(reason) = self
                .check_cell_count(&record)
                .and_then(|()| read_row(row.as_ref()?, sink))
            {
                sink.reject_row(number, reason);
                if let Some(reference) = row.ok().as_ref().and_then(&get_reference) {
                    sink.retain_station("", &reference);
                }
            }
        }
        if b"\r\n".contains(&self.reader.get_ref().last_byte) {
            return Ok(());
        }
        sink.report_missing_final_line_break();
        if last_cell_count < self.header.cell_count {
            bail!(
                "the file is truncated: row {number} ends after {last_cell_count} of {} columns",
                self.header.cell_count
            );
        }
        Ok(())
    }

    fn check_cell_count(&self, record: &ByteRecord) -> Result<(), String> {
        if record.iter().skip(self.header.cell_count).all(is_blank) {
            return Ok(());
        }
        Err(format!(
            "row has more cells than the header: {} instead of {}",
            record.len(),
            self.header.cell_count
        ))
    }
}

fn decode_row(record: &ByteRecord, number: u64) -> Result<Row, String> {
    let cells = StringRecord::from_byte_record(record.clone()).map_err(|error| {
        format!(
            "text is not UTF-8: column {}",
            error.utf8_error().field() + 1
        )
    })?;
    Ok(Row { number, cells })
}

fn is_blank(cell: &[u8]) -> bool {
    cell.trim_ascii().is_empty()
}

fn create_reader<R: Read>(input: R, delimiter: u8) -> csv::Reader<R> {
    ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(input)
}

fn find_header(preamble: &[u8], required_columns: &[&str]) -> anyhow::Result<Header> {
    let list_missing = |header: &Header| {
        required_columns
            .iter()
            .filter(|name| !header.indexes.contains_key(&normalize_name(name)))
            .collect_vec()
    };
    let best = DELIMITERS
        .into_iter()
        .flat_map(|delimiter| {
            let records = create_reader(preamble, delimiter)
                .into_byte_records()
                .map_while(Result::ok);
            records
                .take(100)
                .zip(1..)
                .map(move |(record, row_number)| Header {
                    delimiter,
                    row_number,
                    cell_count: record
                        .iter()
                        .positions(|cell| !is_blank(cell))
                        .next_back()
                        .map_or(0, |index| index + 1),
                    indexes: record
                        .iter()
                        .map(|cell| normalize_name(&String::from_utf8_lossy(cell)))
                        .zip(0..)
                        .collect(),
                })
        })
        .min_by_key(|header| list_missing(header).len())
        .context("the file is empty")?;
    let missing = list_missing(&best);
    if !missing.is_empty() {
        bail!(
            "no header row has the columns {}; check --format, the encoding and that the file is not compressed",
            missing.iter().join(", ")
        );
    }
    Ok(best)
}

fn normalize_name(name: &str) -> String {
    deunicode(name)
        .to_ascii_lowercase()
        .replace(|character: char| !character.is_ascii_alphanumeric(), "")
}
