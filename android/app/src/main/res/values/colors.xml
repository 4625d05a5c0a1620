<resources>
    <color name="brand">#0B5D52</color>
    <color name="accent">#0B5D52</color>
    <color name="background">#F5F6FA</color>
</resources>
