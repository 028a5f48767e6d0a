// Plays WhatsApp against ServedPacks. provider.js gives it entries that the app's JavaScript wrote.
import expo.modules.whatsapppacks.ServedPacks
import java.io.File
import java.io.IOException
import kotlin.concurrent.thread

private const val ID = "k3x9cats"

private fun same(actual: Any?, expected: Any?) =
    check(actual == expected) { "Expected $expected, got $actual" }

private fun ServedPacks.rows(path: String) = query(path.split("/"))?.rows

private fun ServedPacks.fileAt(path: String) = asset(path.split("/"))

private fun answersLikeWhatsAppsSample(packs: ServedPacks, given: (String) -> String) {
    val metadata = checkNotNull(packs.query(listOf("metadata", ID)))
    same(metadata.columns, given("packColumns").lines())
    val identity = listOf(ID, given("name"), given("publisher"), "tray.png")
    same(metadata.rows, listOf(identity + List(6) { "" } + listOf("7", 0, 1)))
    same(packs.rows("metadata"), metadata.rows)

    val stickers = checkNotNull(packs.query(listOf("stickers", ID)))
    same(stickers.columns, given("stickerColumns").lines())
    same(stickers.rows[0], listOf("one.webp", "❤️,👨‍👩‍👧", "مرحبا, a+b"))
    same(stickers.rows[1], listOf("two.webp", "😀", null))
    val names = stickers.rows.map { it[0] } + "tray.png"
    val contents = names.map { packs.fileAt("stickers_asset/$ID/$it")?.readText() }
    same(contents, listOf("one.webp", "two.webp", "one.webp", "tray.png"))

    mapOf(
        "metadata" to "vnd.android.cursor.dir/vnd.app.metadata",
        "metadata/$ID" to "vnd.android.cursor.item/vnd.app.metadata",
        "stickers/$ID" to "vnd.android.cursor.dir/vnd.app.stickers",
        "stickers_asset/$ID/one.webp" to "image/webp",
        "stickers_asset/$ID/tray.png" to "image/png",
        "other" to null,
    ).forEach { (path, type) -> same(packs.mimeType("app", path.split("/")), type) }
}

private fun servesNothingElse(packs: ServedPacks) {
    for (path in listOf("metadata/unknown", "stickers/unknown", "stickers/..")) {
        same(packs.rows(path), emptyList<Any>())
    }
    for (path in listOf("", "stickers", "metadata/$ID/more", "stickers_asset/$ID/one.webp")) {
        same(packs.rows(path), null)
    }
    // A path segment arrives decoded, so it can hold a slash.
    for (name in listOf("photo.png", "2-photo.png", "../whatsapp/$ID.pack", "../stickers/one.webp", "")) {
        same(packs.asset(listOf("stickers_asset", ID, name)), null)
    }
    same(packs.asset(listOf("stickers_asset", "../whatsapp/$ID", "one.webp")), null)
    same(packs.fileAt("stickers_asset/unknown/one.webp"), null)
    check(runCatching { packs.writeEntry("../outside", "") }.exceptionOrNull() is IOException)
}

private fun isWholeDuringSaves(packs: ServedPacks, versions: List<String>) {
    val wholes =
        versions.map {
            packs.writeEntry(ID, it)
            packs.rows("stickers/$ID")
        }
    same(wholes.map { it?.size }, listOf(3, 30))
    // Only the earlier version has this sticker.
    same(packs.fileAt("stickers_asset/$ID/two.webp")?.readText(), "two.webp")

    val saves = thread { repeat(200) { packs.writeEntry(ID, versions[it % 2]) } }
    do {
        check(packs.rows("stickers/$ID") in wholes) { "Read part of an entry" }
        same(packs.rows("metadata")?.size, 1)
    } while (saves.isAlive)
}

fun main(args: Array<String>) {
    val (filesDir, inputs) = args.map(::File)
    val given = { name: String -> File(inputs, name).readText() }
    val packs = ServedPacks(filesDir)
    same(packs.rows("metadata"), emptyList<Any>())
    same(packs.readEntries(), emptyList<String>())

    packs.writeEntry(ID, given("first"))
    // As a kill in the middle of the next write leaves things.
    File(filesDir, "whatsapp/unfinished").writeText(given("second").take(99))
    answersLikeWhatsAppsSample(ServedPacks(filesDir), given)
    same(packs.readEntries(), listOf(given("first")))
    servesNothingElse(packs)
    isWholeDuringSaves(packs, listOf(given("first"), given("second")))

    repeat(11) { packs.writeEntry("pack$it", given("first")) }
    packs.removeEntry(ID)
    same(packs.rows("metadata")?.size, 11)
    same(packs.fileAt("stickers_asset/$ID/one.webp"), null)
}
