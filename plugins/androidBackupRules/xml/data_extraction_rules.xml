<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and higher. The secure store cannot move, because its key stays in the Keystore. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="sharedpref" path="." />
    <exclude domain="sharedpref" path="SecureStore" />
  </cloud-backup>
  <device-transfer>
    <include domain="sharedpref" path="." />
    <exclude domain="sharedpref" path="SecureStore" />
    <!-- The whole directory, because recent writes are in the database's write-ahead log. -->
    <include domain="file" path="SQLite" />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
