<resources>
    <color name="accent">#5ED3BC</color>
    <color name="background">#0B0F17</color>
</resources>
