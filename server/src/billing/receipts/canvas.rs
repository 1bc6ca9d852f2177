//! Text and rules on a PDF page, in the bundled Exo 2 font.

use std::ops::RangeInclusive;

use anyhow::Context;
use krilla::color::rgb;
use krilla::geom::{PathBuilder, Point, Rect};
use krilla::paint::Fill;
use krilla::surface::Surface;
use krilla::text::{Font, TextDirection};
use rustybuzz::{Face, UnicodeBuffer};

const REGULAR_FONT: &[u8] = include_bytes!("../../../assets/fonts/Exo2-Regular.ttf");
const BOLD_FONT: &[u8] = include_bytes!("../../../assets/fonts/Exo2-Bold.ttf");
/// The font has only the few Greek letters that serve as symbols.
const GREEK_BLOCK: RangeInclusive<char> = '\u{370}'..='\u{3ff}';
const LINE_HEIGHT: f32 = 1.45;
const RULE_COLOR: [u8; 3] = [0xd5, 0xde, 0xd9];
const RULE_THICKNESS: f32 = 0.75;

#[derive(Clone, Copy)]
pub struct TextStyle {
    pub size: f32,
    pub is_bold: bool,
    pub color: [u8; 3],
}

impl TextStyle {
    pub fn get_line_height(self) -> f32 {
        self.size * LINE_HEIGHT
    }
}

/// One font file, for drawing and for measuring.
struct Typeface {
    font: Font,
    face: Face<'static>,
}

impl Typeface {
    fn load(data: &'static [u8]) -> anyhow::Result<Self> {
        let (font, face) = Font::new(data.into(), 0)
            .zip(Face::from_slice(data, 0))
            .context("the bundled font is invalid")?;
        Ok(Self { font, face })
    }

    /// Transliterates the characters that the font lacks.
    fn replace_missing_characters(&self, text: &str) -> String {
        text.chars()
            .map(|character| {
                if character.is_control() {
                    " ".to_owned()
                } else if self.face.glyph_index(character).is_some()
                    && !GREEK_BLOCK.contains(&character)
                {
                    character.to_string()
                } else {
                    deunicode::deunicode_char(character)
                        .unwrap_or("?")
                        .to_owned()
                }
            })
            .collect()
    }

    fn measure_width(&self, text: &str, size: f32) -> f32 {
        let mut buffer = UnicodeBuffer::new();
        buffer.push_str(text);
        let glyphs = rustybuzz::shape(&self.face, &[], buffer);
        let advance: i32 = glyphs
            .glyph_positions()
            .iter()
            .map(|glyph| glyph.x_advance)
            .sum();
        advance as f32 * size / self.font.units_per_em()
    }
}

/// Coordinates are in points from the top left, and `y` is a baseline.
pub struct Canvas<'a> {
    surface: Surface<'a>,
    regular: Typeface,
    bold: Typeface,
}

impl<'a> Canvas<'a> {
    pub fn new(surface: Surface<'a>) -> anyhow::Result<Self> {
        Ok(Self {
            surface,
            regular: Typeface::load(REGULAR_FONT)?,
            bold: Typeface::load(BOLD_FONT)?,
        })
    }

    pub fn draw_text(&mut self, x: f32, y: f32, style: TextStyle, text: &str) {
        let font = self.get_typeface(style).font.clone();
        let text = self.get_typeface(style).replace_missing_characters(text);
        self.set_color(style.color);
        self.surface.draw_text(
            Point::from_xy(x, y),
            font,
            style.size,
            &text,
            false,
            TextDirection::Auto,
        );
    }

    pub fn draw_right_aligned_text(&mut self, right: f32, y: f32, style: TextStyle, text: &str) {
        let width = self.get_typeface(style).measure_width(text, style.size);
        self.draw_text(right - width, y, style, text);
    }

    /// Wraps `text` at `width`, and returns the baseline below it.
    pub fn draw_paragraph(
        &mut self,
        x: f32,
        mut y: f32,
        width: f32,
        style: TextStyle,
        text: &str,
    ) -> f32 {
        let typeface = self.get_typeface(style);
        let mut lines: Vec<String> = Vec::new();
        for word in typeface.replace_missing_characters(text).split_whitespace() {
            match lines.last_mut() {
                Some(line)
                    if typeface.measure_width(&format!("{line} {word}"), style.size) <= width =>
                {
                    line.extend([" ", word]);
                }
                _ => lines.push(word.to_owned()),
            }
        }
        for line in lines {
            self.draw_text(x, y, style, &line);
            y += style.get_line_height();
        }
        y
    }

    pub fn draw_rule(&mut self, left: f32, right: f32, y: f32) -> anyhow::Result<()> {
        let mut builder = PathBuilder::new();
        builder.push_rect(
            Rect::from_ltrb(left, y, right, y + RULE_THICKNESS).context("the rule has no width")?,
        );
        self.set_color(RULE_COLOR);
        self.surface
            .draw_path(&builder.finish().context("the rule has no path")?);
        Ok(())
    }

    fn get_typeface(&self, style: TextStyle) -> &Typeface {
        if style.is_bold {
            &self.bold
        } else {
            &self.regular
        }
    }

    fn set_color(&mut self, [red, green, blue]: [u8; 3]) {
        self.surface.set_fill(Some(Fill {
            paint: rgb::Color::new(red, green, blue).into(),
            ..Fill::default()
        }));
    }
}
